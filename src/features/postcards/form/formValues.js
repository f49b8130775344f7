import { yup } from '../../../../common/schemas/fields';
import {
  postcardContentSchema,
  tipSchema,
} from '../../../../common/schemas/postcards';

// useFieldArray needs objects, and a tip that she left blank is dropped instead of refused.
export const postcardFormSchema = postcardContentSchema.shape({
  photo: yup.mixed().required({ code: 'postcardPhoto' }),
  tips: yup.array(yup.object({ text: tipSchema })),
});

const buildFormValues = ({
  city = null,
  tripId = null,
  photo = null,
  caption = '',
  tips = [],
  template = 'classic',
}) => ({
  city,
  cityId: city?.id ?? null,
  tripId,
  photo,
  caption,
  tips: tips.map(text => ({ text })),
  template,
});

/** The values of a published `postcard`, of a `failedItem` in the outbox, or of an empty form. */
export const getInitialValues = ({ postcard, failedItem }) => {
  if (postcard) {
    const { photoId, photoUrl, photoSize } = postcard;
    const photo = { id: photoId, imageUrl: photoUrl, ...photoSize };
    return buildFormValues({ ...postcard, photo });
  }
  return buildFormValues({
    ...failedItem?.payload.content,
    city: failedItem?.payload.city,
    photo: failedItem?.photos.photo,
  });
};

export const getPostcardContent = values => ({
  cityId: values.cityId,
  tripId: values.tripId,
  caption: values.caption,
  tips: values.tips.map(tip => tip.text).filter(Boolean),
  template: values.template,
});
