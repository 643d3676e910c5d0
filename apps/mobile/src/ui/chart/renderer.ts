export { default as SkiaChart, SkiaRenderer } from '@wuba/react-native-echarts/skiaChart';
