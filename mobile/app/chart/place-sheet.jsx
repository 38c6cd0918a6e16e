import { regionAt } from '@grassline/rules/regions';
import { formatFeet, NOT_RECORDED } from '@grassline/rules/wording';
import ListRow from '../../components/ui/ListRow.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import Type from '../../components/ui/Type.jsx';
import { useLazyValue } from '../../hooks/useLazyValue.js';
import { regionAtlases } from '../../services/atlases.js';
import { formatPosition } from '../../wording/logWords.js';

export const CLOSURE_NAMES = {
  no_entry: 'No entry',
  no_entry_where_posted: 'No entry where posted',
  no_stopping: 'No stopping or anchoring',
  no_landing: 'No landing',
};

const ClosedWater = ({ water }) => (
  <>
    <Notice kind="error" icon="ban-outline" lead={CLOSURE_NAMES[water.rule]} />
    <Type>{water.summary}</Type>
    <ListRow icon="calendar-outline" title="When" detail={water.season} />
    <ListRow icon="document-text-outline" title="The rule" detail={water.citation} />
    <Type variant="detail" tone="muted">
      The chart shows roughly where it is. Signs and markers on the water decide.
    </Type>
  </>
);

const Reef = ({ reef, onOpenSpot }) => {
  const spot = useLazyValue(regionAtlases[regionAt(reef)])?.spotAt(reef);
  return (
    <>
      <Type tone="muted">An artificial reef in the state’s inventory.</Type>
      <ListRow
        icon="arrow-down-outline"
        title="Depth"
        value={reef.depth_ft === null ? NOT_RECORDED : formatFeet(reef.depth_ft, 0)}
      />
      <ListRow
        icon="construct-outline"
        title="Last added to"
        value={String(reef.last_deployed_year ?? NOT_RECORDED)}
      />
      <ListRow icon="navigate-outline" title="Position" detail={formatPosition(reef)} />
      {spot?.type === 'reef' && (
        <TapButton label="See its forecast" onPress={() => onOpenSpot(spot)} />
      )}
    </>
  );
};

/**
 * Explains a closed water or a reef.
 * @param {{ opener: ReturnType<import('./usePlaceOpener.js').usePlaceOpener> }} props
 */
const PlaceSheet = ({ opener: { note, closeNote, open } }) => {
  if (!note) return null;
  const openSpot = (place) => {
    closeNote();
    open({ kind: 'spot', place });
  };
  return (
    <Sheet isOpen title={note.place.name} onClose={closeNote}>
      {note.kind === 'closed' ? (
        <ClosedWater water={note.place} />
      ) : (
        <Reef reef={note.place} onOpenSpot={openSpot} />
      )}
    </Sheet>
  );
};

export default PlaceSheet;
