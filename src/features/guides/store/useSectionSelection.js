import { useCallback, useState } from 'react';

/** A screen's section and category. Selecting a section clears the category. */
export const useSectionSelection = initialSelection => {
  const [section, setSection] = useState(initialSelection.section ?? null);
  const [category, selectCategory] = useState(
    initialSelection.category ?? null,
  );
  const selectSection = useCallback(nextSection => {
    setSection(nextSection);
    selectCategory(null);
  }, []);
  return { section, category, selectSection, selectCategory };
};
