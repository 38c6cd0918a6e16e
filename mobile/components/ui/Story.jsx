import Type from './Type.jsx';

const SPACE_BEFORE_UNIT = /(\d) (ft|mph|AM|PM)\b/g;

/**
 * A paragraph of the report, in which no line ends between a number and its unit.
 * @param {{ text?: string }} props - without it, nothing is shown
 */
const Story = ({ text }) =>
  text ? <Type>{text.replace(SPACE_BEFORE_UNIT, '$1\u00A0$2')}</Type> : null;

export default Story;
