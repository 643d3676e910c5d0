import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Everything that the app keeps on the phone, its tokens aside. */
export const deviceStorage = createAsyncStorage('app');
