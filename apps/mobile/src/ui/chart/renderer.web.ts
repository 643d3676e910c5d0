// The subpath that phones use crashes in a browser, and this root would pull SVG into phones.
export { SkiaChart, SkiaRenderer } from '@wuba/react-native-echarts';
