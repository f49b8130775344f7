import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { RemoteImage } from '../../../components/RemoteImage';
import { Classic } from './Classic';
import { Film } from './Film';
import { DESIGN_WIDTH, getPhotoAspectRatio } from './layout';
import { PLACEHOLDER_PALETTE } from './palette';
import { ScaleContext } from './scale';
import { Stamp } from './Stamp';

const TEMPLATE_COMPONENTS = { classic: Classic, stamp: Stamp, film: Film };

const Photo = ({ photo, ...loadHandlers }) => (
  <Gradient
    colors={PLACEHOLDER_PALETTE.sky}
    direction="vertical"
    style={{ aspectRatio: getPhotoAspectRatio(photo) }}
  >
    {photo?.imageUrl && (
      <RemoteImage
        imageUrl={photo.imageUrl}
        size="full"
        style={StyleSheet.absoluteFill}
        {...loadHandlers}
      />
    )}
    {photo?.uri && (
      <Image
        source={{ uri: photo.uri }}
        // Android fades an image in, and a capture would include the fade.
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
        {...loadHandlers}
      />
    )}
  </Gradient>
);

/** A postcard, `width` points wide. `photo` is a picked photo, a stored image with `imageUrl`, or null. */
export const PostcardCanvas = ({
  width,
  template,
  photo,
  city,
  caption = '',
  onPhotoLoad,
  onPhotoError,
}) => {
  const { t } = useTranslation();
  const Template = TEMPLATE_COMPONENTS[template];
  const placeholderCity = {
    name: t('postcards.artwork.anyCity'),
    country: t('postcards.artwork.anyCountry'),
  };
  return (
    <ScaleContext value={width / DESIGN_WIDTH}>
      <View aria-hidden style={{ width }}>
        <Template
          city={city ?? placeholderCity}
          caption={caption}
          isPortrait={getPhotoAspectRatio(photo) < 1}
          photoElement={
            <Photo photo={photo} onLoad={onPhotoLoad} onError={onPhotoError} />
          }
        />
      </View>
    </ScaleContext>
  );
};
