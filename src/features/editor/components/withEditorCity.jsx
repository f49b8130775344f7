import { ResourceStateScreen } from '../../../components/ResourceStateScreen';
import { useEditorCity } from '../store/useEditorCities';
import { useEditorPlaces } from '../store/useEditorPlaces';

const createLoader = (propName, useResource) => LoadedScreen => {
  const ResourceLoader = props => {
    const resource = useResource(props.route.params.cityId);
    if (resource.data)
      return <LoadedScreen {...props} {...{ [propName]: resource.data }} />;
    return <ResourceStateScreen resource={resource} />;
  };
  return ResourceLoader;
};

/** Renders a screen with the `city` of the route's `cityId`. */
export const withEditorCity = createLoader('city', useEditorCity);

const withPlaces = createLoader('places', useEditorPlaces);

/** Renders a screen with the `city` and `places` of the route's `cityId`. */
export const withEditorPlaces = LoadedScreen =>
  withEditorCity(withPlaces(LoadedScreen));
