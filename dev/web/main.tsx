import '@fontsource/inter/400.css';
import '@fontsource/inter/500.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/700.css';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { createRoot } from 'react-dom/client';
import { DevApp } from '../app/DevApp';
import { WidgetPreview } from '../app/WidgetPreview';
import { emulateFontScale } from './font-scale';

emulateFontScale();
document.fonts.add(await new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`).load());

createRoot(document.getElementById('root') ?? document.body).render(
  <>
    <DevApp origin={location.origin} />
    {new URLSearchParams(location.search).has('widget') && <WidgetPreview />}
  </>,
);
