import IconButton from '../ui/IconButton.jsx';

/** @param {{ chartRef: React.RefObject }} props - the `ref` of a ChartCanvas */
const ZoomButtons = ({ chartRef }) => (
  <>
    <IconButton
      isFloating
      isRepeatable
      icon="add"
      label="Zoom in"
      onPress={() => chartRef.current?.zoomBy(2)}
    />
    <IconButton
      isFloating
      isRepeatable
      icon="remove"
      label="Zoom out"
      onPress={() => chartRef.current?.zoomBy(0.5)}
    />
  </>
);

export default ZoomButtons;
