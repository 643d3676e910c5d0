import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { createRoot } from 'react-dom/client';
import { DevApp } from '../app/DevApp';
import { WidgetPreview } from '../app/WidgetPreview';

document.fonts.add(await new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`).load());

createRoot(document.getElementById('root') ?? document.body).render(
  <>
    <DevApp origin={location.origin} />
    {new URLSearchParams(location.search).has('widget') && <WidgetPreview />}
  </>,
);
