import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useWebViewLinks} from '../../hooks/useWebViewLinks';

export default function SitePreview({html, ...webViewProps}) {
  const {t} = useTranslation();
  const {WebView} = usePlatform();
  const source = useMemo(() => ({html}), [html]);
  return (
    <WebView
      testID="site-preview"
      accessibilityLabel={t('website.previewLabel')}
      source={source}
      {...useWebViewLinks()}
      {...webViewProps}
    />
  );
}
