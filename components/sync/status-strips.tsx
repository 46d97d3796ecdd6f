import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/icon';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { type ColorToken, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/sync/use-sync-status';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { formatCount, formatTimestamp, joinDetails } from '@/utils/format';

interface StripProps {
  color: ColorToken;
  icon: IconName;
  title: string;
  detail: string;
  isPressable?: boolean;
}

function Strip({ color, icon, title, detail, isPressable }: StripProps): ReactElement {
  useAnnouncement(title);
  return (
    <Row
      justify="center"
      aria-live="polite"
      style={[
        styles.strip,
        isPressable && styles.pressable,
        { backgroundColor: useColors()[color] },
      ]}
    >
      <Icon name={icon} size="sm" color="textInverse" />
      <Text variant="chip" color="textInverse" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="textInverse">
        {detail}
      </Text>
      {isPressable && <Icon name="chevron-forward" size="sm" color="textInverse" />}
    </Row>
  );
}

/** The full-width strips under the status bar: offline, refused edits and full storage. */
export function StatusStrips(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { isOffline, lastSyncTime, hasStorageFailed, pendingCount, rejectedCount } =
    useSyncStatus();
  const offlineDetail = joinDetails(
    pendingCount > 0 && `${formatCount(pendingCount, 'edit')} pending`,
    lastSyncTime !== null && `Last sync: ${formatTimestamp(lastSyncTime, today)}`,
  );

  return (
    <>
      {isOffline && (
        <Strip
          color="statusWarning"
          icon="cloud-offline-outline"
          title="Offline"
          detail={offlineDetail}
        />
      )}
      {hasStorageFailed && (
        <Strip
          color="statusError"
          icon="alert-circle-outline"
          title="Storage is full"
          detail="Free up space on this device to work offline."
        />
      )}
      {rejectedCount > 0 && (
        <Touchable onPress={() => navigation.navigate('NotSynced')}>
          <Strip
            color="statusError"
            icon="alert-circle-outline"
            title="Not synced"
            detail={`Review ${formatCount(rejectedCount, 'edit')}`}
            isPressable
          />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  pressable: { minHeight: MIN_TOUCH_SIZE },
  title: { flexShrink: 0 },
});
