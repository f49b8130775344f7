import { ResourceStateScreen } from '../../../components/ResourceStateScreen';
import { findPlace, useFeaturedCities, useGuide } from '../store/useGuide';

/** Renders `GuideScreen` with the `guide`, `savedAt` and `place` of the route's `cityId` and optional `placeId`. */
export const withGuide = GuideScreen => {
  const GuideLoader = props => {
    const { cityId, placeId } = props.route.params;
    const resource = useGuide(cityId);
    const guide = resource.data;
    const place = guide && placeId && findPlace(guide, placeId);
    if (guide && (place || !placeId))
      return (
        <GuideScreen
          {...props}
          guide={guide}
          place={place}
          savedAt={resource.savedAt}
        />
      );

    return (
      <ResourceStateScreen
        title={
          useFeaturedCities.getData()?.find(city => city.id === cityId)?.name
        }
        resource={guide ? { error: { code: 'notFound' } } : resource}
      />
    );
  };
  return GuideLoader;
};
