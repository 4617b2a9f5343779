import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { BatteryPill } from '../BatteryPill';
import { CameraPicture } from '../live/CameraPicture';
import { CoverActions } from '../live/CoverActions';
import { isPictureCovered } from '../live/getPictureState';
import { LiveBanners } from '../live/LiveBanners';
import { LiveHeader } from '../live/LiveHeader';
import { pictureStyles } from '../live/pictureStyles';
import { StatusPill } from '../live/StatusPill';
import { useHasControls } from '../live/useHasControls';
import { usePictureSelector } from '../live/usePictureState';
import { MutedPill } from '../sound/MutedPill';
import { SoundCard } from '../sound/SoundCard';
import { CameraActions } from './CameraActions';
import { RemoteLensSelector, RemoteZoomQualityCard } from './RemoteControls';
import type { SingleViewProps } from './SingleViewProps';
import { ViewControls } from './ViewControls';

export function PortraitSingleView({ cameraId, cameraName, onStop }: SingleViewProps): ReactElement {
  const { isLargeText } = useLayout();
  const hasControls = useHasControls();
  const isCovered = usePictureSelector(cameraId, isPictureCovered);
  const hasFault = usePictureSelector(cameraId, (state) => state === 'fault');
  // With large text these would hide the picture, so they scroll beneath it.
  const pictureControls = hasControls && !isCovered && <PictureControls cameraId={cameraId} />;
  const coverActions = hasControls && isCovered && <CoverActions cameraId={cameraId} />;
  return (
    <Screen layout="fill" header={<LiveHeader title={cameraName} onStop={onStop} />}>
      <View style={[styles.picture, hasControls && styles.pictureWithControls]}>
        <CameraPicture
          cameraId={cameraId}
          contentStyle={styles.pictureContent}
          header={<PictureStatus cameraId={cameraId} />}
          footer={!isLargeText && pictureControls}
          coverActions={!isLargeText && coverActions}
        />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        style={styles.cards}
        contentContainerStyle={[layoutStyles.column, styles.cardsContent]}
      >
        {isLargeText && coverActions}
        <LiveBanners />
        {(hasControls || !hasFault) && <SoundCard cameraId={cameraId} />}
        {isLargeText && pictureControls}
        {hasControls && <RemoteZoomQualityCard cameraId={cameraId} />}
      </ScrollView>
      {hasControls && (
        <View style={[layoutStyles.column, styles.actions]}>
          <CameraActions cameraId={cameraId} variant={isLargeText ? 'surface' : 'labeled'} />
        </View>
      )}
    </Screen>
  );
}

function PictureStatus({ cameraId }: { cameraId: string }): ReactElement {
  return (
    <View style={pictureStyles.pills}>
      <StatusPill cameraId={cameraId} />
      <MutedPill cameraId={cameraId} />
      <View style={pictureStyles.trailing}>
        <BatteryPill cameraId={cameraId} variant="scrim" />
      </View>
    </View>
  );
}

function PictureControls({ cameraId }: { cameraId: string }): ReactElement {
  return (
    <View style={[pictureStyles.buttons, styles.pictureControls]}>
      <RemoteLensSelector cameraId={cameraId} />
      <ViewControls cameraId={cameraId} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The picture takes all spare height and gives none up: the cards scroll.
  picture: { flexGrow: 1, flexBasis: '36%' },
  pictureWithControls: { minHeight: 196 },
  pictureContent: { padding: spacing.md },
  pictureControls: { flexWrap: 'wrap-reverse' },
  cards: { flexGrow: 0 },
  cardsContent: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
