import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';

const INTERESTS_PATH = '/v1/stay-interests';

export const useStayInterests = createResource({
  name: 'stayInterests',
  load: async () => (await getApi().get(INTERESTS_PATH)).stayInterests,
});

/** Resolves to the registered interest. */
export const registerInterest = async values => {
  const { stayInterests } = await getApi().post(INTERESTS_PATH, values);
  await useStayInterests.update('', () => stayInterests);
  return stayInterests.find(
    ({ city, propertyType }) =>
      city.id === values.cityId && propertyType === values.propertyType,
  );
};

export const withdrawInterest = async interestId => {
  await getApi().delete(`${INTERESTS_PATH}/${interestId}`);
  await useStayInterests.update('', interests =>
    interests?.filter(interest => interest.id !== interestId),
  );
};

/** Returns the city among `interests` that opened last, if any has opened. */
export const findOpenedCity = (interests = []) =>
  interests
    .filter(interest => interest.openedAt)
    .sort((first, second) => second.openedAt.localeCompare(first.openedAt))[0]
    ?.city;
