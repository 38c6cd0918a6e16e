import { suggestionsSchema } from '@grassline/rules/identification';

export const fetchSuggestions = async (http, photoKey, { signal }) => {
  const { data } = await http.post('/ai/species', { photo_key: photoKey }, { signal });
  return suggestionsSchema.parse(data);
};
