import * as echarts from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';

// Metro inlines requires, so the modules load only when a chart is created.
echarts.use(SVGRenderer);
echarts.init(null, null, { renderer: 'svg', ssr: true, width: 1, height: 1 }).dispose();
