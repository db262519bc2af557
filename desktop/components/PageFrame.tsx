import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../src/theme';

interface PageFrameProps {
  layout: 'column' | 'full';
  children: ReactNode;
}

/** Applies the layout, the theme and the language to the document, for desktop.css. */
export function PageFrame({ layout, children }: PageFrameProps) {
  const { colors, scheme } = useTheme();
  const { t, i18n } = useTranslation();

  useLayoutEffect(() => {
    const page = document.documentElement;
    page.dataset.layout = layout;
    page.style.colorScheme = scheme;
    page.style.setProperty('--page-color', colors.surfaceRaised);
    page.style.setProperty('--border-color', colors.border);
    page.style.setProperty('--scrollbar-color', colors.track);
  }, [layout, colors, scheme]);

  useLayoutEffect(() => {
    document.documentElement.lang = i18n.language;
    document.title = t('common.appName');
  }, [t, i18n.language]);

  return children;
}
