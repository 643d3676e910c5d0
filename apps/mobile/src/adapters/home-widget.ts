import type { Widget } from '../ports/widget';
import HomeWidget from './specs/NativeHomeWidget';

export const homeWidget: Widget = {
  show: (snapshot) => HomeWidget.show(JSON.stringify(snapshot)),
  clear: () => HomeWidget.clear(),
};
