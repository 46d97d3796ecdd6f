import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { Banner } from '@/components/feedback/banner';
import { ErrorText } from '@/components/feedback/error-text';
import { BottomBar } from '@/components/layout/bottom-bar';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button, IconButton } from '@/components/primitives/button';
import { Text } from '@/components/primitives/text';
import type { EditorState } from '@/hooks/forms/use-editor';
import { CONFLICT_MESSAGE } from '@/hooks/forms/use-record-editor';
import { useIsOffline } from '@/hooks/sync/use-sync-status';
import { useLayout } from '@/hooks/use-layout';

interface EditorLayoutProps {
  title: string;
  subtitle?: string;
  saveLabel?: string;
  /** True for notes and to-dos, whose edits are queued. */
  worksOffline?: boolean;
  editor: EditorState;
  children: ReactNode;
}

/** One column of fields above a fixed footer with Save and the editor's notices. */
export function EditorLayout({
  title,
  subtitle,
  saveLabel = 'Save',
  worksOffline = false,
  editor,
  children,
}: EditorLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { isShort } = useLayout();
  const isOffline = useIsOffline();
  const { handleSave, handleDelete, handleRestoreChanges, hasErrors, isDeleted } = editor;

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      isTitleCentered
      onBack={navigation.goBack}
      actions={
        handleDelete &&
        !isDeleted && (
          <IconButton
            label="Delete"
            icon="trash-outline"
            variant="destructive"
            requiresConnection={!worksOffline}
            onPress={handleDelete}
          />
        )
      }
    >
      <ScrollBody maxWidth="form" gap="md" isRefreshable={false}>
        {children}
      </ScrollBody>
      <KeyboardStickyView enabled={!isShort}>
        <BottomBar>
          {handleRestoreChanges && (
            <Banner
              tone="warning"
              icon="sync-outline"
              title={CONFLICT_MESSAGE}
              isAnnounced
              action={{ label: 'Put my changes back', onPress: handleRestoreChanges }}
            />
          )}
          {isOffline && !worksOffline && (
            <Text variant="caption" color="statusWarning" align="center">
              Saving needs a connection. What you entered stays here.
            </Text>
          )}
          {hasErrors && <ErrorText message="Check the fields marked in red." align="center" />}
          {isDeleted ? (
            <Banner
              tone="error"
              icon="trash-outline"
              title="This has been deleted"
              message="Changes to it can no longer be saved."
            />
          ) : (
            <Button label={saveLabel} requiresConnection={!worksOffline} onPress={handleSave} />
          )}
        </BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}
