import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../i18n/I18nProvider';
import { useServices } from '../services/ServicesProvider';
import { Row } from './Row';
import { listLinks, splitLinks } from './splitLinks';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';

function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { system, toast } = useServices();
  return (url) => {
    system.openUrl(url).catch(() => toast.showError(t('common.linkFailed')));
  };
}

export function LinkedText({ text, numberOfLines }: { text: string; numberOfLines?: number }): ReactElement {
  const openLink = useOpenLink();
  return (
    <Text numberOfLines={numberOfLines}>
      {splitLinks(text).map((segment, index) =>
        segment.kind === 'link' ? (
          <Text key={index} role="link" tone="accent" onPress={() => openLink(segment.text)} style={styles.link}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

/** One row per link in `text`, for a text input, whose own text cannot be pressed. */
export function LinkRows({ text }: { text: string }): ReactElement[] {
  const openLink = useOpenLink();
  const { colors } = useTheme();
  return listLinks(text).map((url) => (
    <Row key={url} onPress={() => openLink(url)}>
      <ExternalLink size={20} color={colors.accent} />
      <Text tone="accent" weight="medium" numberOfLines={1} style={styles.url}>
        {url}
      </Text>
    </Row>
  ));
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' }, url: { flex: 1 } });
