import Tag from '../ui/Tag.jsx';

/** Says once, for some catches, that their wind and air are not real readings. */
const SampleWeatherTag = ({ catches }) =>
  catches.some(({ conditions }) => conditions?.is_sample) && <Tag label="Sample weather" />;

export default SampleWeatherTag;
