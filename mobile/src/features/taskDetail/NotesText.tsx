import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { splitNoteLinks } from './noteLinks';

function getLinkProps(href: string, onError: () => void): object {
  const isWebPage = /^http/i.test(href);
  // An anchor works from the keyboard and, unlike `openBrowserAsync`, exposes no `window.opener`.
  if (Platform.OS === 'web')
    return { href, hrefAttrs: isWebPage ? { target: '_blank', rel: 'noreferrer' } : undefined };
  return { onPress: () => (isWebPage ? openBrowserAsync(href) : openURL(href)).catch(onError) };
}

/** Notes in read mode, with links that open on a tap. */
export const NotesText = memo(function NotesText({ notes }: { notes: string }): ReactNode {
  const { showSnackbar } = useSnackbar();

  function reportLinkError(): void {
    showSnackbar({ message: t('taskDetail.notes.linkFailed') });
  }

  return (
    <Text selectable>
      {splitNoteLinks(notes).map(({ text, href }, index) =>
        href ? (
          <Text
            key={index}
            role="link"
            variant="inherit"
            color="accent"
            style={styles.link}
            {...getLinkProps(href, reportLinkError)}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
});

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
