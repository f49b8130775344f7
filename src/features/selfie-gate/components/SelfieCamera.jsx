import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/ResourceState';
import { Touchable } from '../../../components/Touchable';
import { useAction } from '../../../components/useAction';
import { createStyles, RADIUS, SPACE } from '../../../constants/theme';
import { getDevice } from '../../../services/runtime';
import { useCameraStatus } from '../store/useCameraStatus';
import { CameraProblem } from './CameraProblem';
import { GateLayout, PictureFrame, StageCaption } from './GateLayout';
import { OwnPhotoPrompt } from './OwnPhotoPrompt';

export const SelfieCamera = ({ connection, onCapture }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Viewfinder } = getDevice().camera;
  const viewfinder = useRef(null);
  const camera = useCameraStatus();
  const isReady = camera.status === 'ready';
  const [takeSelfie, isCapturing] = useAction(() =>
    onCapture(viewfinder.current).catch(camera.markFailed),
  );

  if (camera.status === 'denied' || camera.status === 'failed')
    return <CameraProblem connection={connection} camera={camera} />;

  return (
    <GateLayout
      connection={connection}
      footer={
        <Touchable
          aria-label={t('gate.camera.shutter')}
          disabled={!isReady || isCapturing}
          onPress={takeSelfie}
          style={styles.shutter}
        >
          <Gradient style={styles.shutterFill}>
            <Icon name="camera" size={28} color="white" />
          </Gradient>
        </Touchable>
      }
    >
      <PictureFrame
        badge={
          isReady && (
            <Badge tone="overlay" icon="sunny" label={t('gate.camera.hint')} />
          )
        }
      >
        {camera.status !== 'off' && (
          <Viewfinder
            ref={viewfinder}
            onReady={camera.markReady}
            onError={camera.markFailed}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isReady ? <View style={styles.faceOutline} /> : <Spinner />}
      </PictureFrame>
      <StageCaption
        title={t('gate.camera.title')}
        message={t('gate.camera.message')}
      />
      <OwnPhotoPrompt />
    </GateLayout>
  );
};

const useStyles = createStyles(colors => ({
  faceOutline: {
    position: 'absolute',
    top: '15%',
    height: '62%',
    maxWidth: '84%',
    aspectRatio: 0.82,
    borderRadius: '50%',
    borderWidth: 2,
    borderColor: colors.white,
  },
  shutter: {
    alignSelf: 'center',
    width: 80,
    height: 80,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  shutterFill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
}));
