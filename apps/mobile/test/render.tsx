import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Look } from '../src/app/Look';
import { createTranslator } from '../src/i18n/translator';

/** Renders a component with the app's real theme and catalogues. */
export function renderInApp(element, locale = 'en') {
  return render(
    <Look>
      <I18nextProvider i18n={createTranslator(locale)}>{element}</I18nextProvider>
    </Look>,
  );
}
