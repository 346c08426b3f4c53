import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderBar } from '../../components/header/HeaderBar';
import { HeaderButton } from '../../components/header/HeaderButton';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { BottomSpacer } from '../../components/ui/BottomSpacer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTabBarStyle } from '../../hooks/useTabBarStyle';
import type { CameraFailure } from '../../services/device/Camera';
import { contentColumn, spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palette';
import { CameraFeed } from './CameraFeed';
import { CollectionBar } from './CollectionBar';
import { ModeSwitch } from './ModeSwitch';
import { OutcomeSheet } from './OutcomeSheet';
import { TypeCodeButton } from './TypeCodeButton';
import type { Scanner } from './useScanner';
import { Viewfinder, type ViewfinderStatus } from './Viewfinder';

interface Props {
  scanner: Scanner;
  hasPermission: boolean;
  onFailure: (failure: CameraFailure) => void;
  onTypeCode: () => void;
}

export function CameraScanner({
  scanner,
  hasPermission,
  onFailure,
  onTypeCode,
}: Props): ReactElement {
  const { lookup, collection } = scanner;
  const isOnline = useIsOnline();
  const [{ hasTorch }, setCapabilities] = useState({ hasTorch: false });
  const [isTorchOn, setIsTorchOn] = useState(false);
  useTabBarStyle('dark');

  function getStatus(): ViewfinderStatus {
    if (!hasPermission) {
      return 'awaitingPermission';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (lookup.outcome !== null || collection.isReviewing) {
      return 'paused';
    }
    return lookup.isPending ? 'lookingUp' : 'scanning';
  }

  const status = getStatus();
  const torchButton = hasTorch && (
    <HeaderButton
      icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
      label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <View style={styles.screen}>
      {hasPermission && (
        <CameraFeed
          isPaused={status !== 'scanning'}
          isTorchOn={isTorchOn}
          onScan={lookup.lookUpValue}
          onReady={setCapabilities}
          onFailure={onFailure}
        />
      )}
      <Viewfinder status={status} />
      <HeaderBar title="Scan" action={torchButton} />
      <OfflineBanner />
      <View style={styles.modeSwitch}>
        <ModeSwitch scanner={scanner} isOverCamera />
      </View>
      <View style={styles.bottomControls}>
        <TypeCodeButton onPress={onTypeCode} />
        {scanner.mode === 'multiple' && <CollectionBar scanner={scanner} />}
        <BottomSpacer />
      </View>
      <OutcomeSheet lookup={lookup} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.headerEnd, overflow: 'hidden' },
  modeSwitch: { width: 230, alignSelf: 'center', marginTop: spacing.sm },
  bottomControls: {
    ...contentColumn,
    gap: spacing.md,
    marginTop: 'auto',
    paddingHorizontal: spacing.lg,
  },
});
