import { isNearRegion } from '@grassline/rules/geometry';
import { REGIONS } from '@grassline/rules/regions';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import MomentField from '../../../components/log/MomentField.jsx';
import PinPicker from '../../../components/log/PinPicker.jsx';
import Card from '../../../components/ui/Card.jsx';
import Chip from '../../../components/ui/Chip.jsx';
import ChipRow from '../../../components/ui/ChipRow.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import SelectField from '../../../components/ui/SelectField.jsx';
import { useSpotsAtHand } from '../../../hooks/useSpotsAtHand.js';
import { selectToday } from '../../../store/lifecycle.js';
import { selectRegion } from '../../../store/preferences.js';
import { formatPosition } from '../../../wording/logWords.js';
import FormPart from '../form-part.jsx';
import { placed, positionOf, timed } from './catchValues.js';

const SOURCES = {
  locating: 'Finding your position…',
  gps: 'From GPS',
  previous: 'Same place as before',
  photo: 'From photo',
};

const PIN_REQUESTS = {
  denied: 'Location is off for Grassline, so pin the catch on the chart.',
  unavailable: 'No position could be found, so pin the catch on the chart.',
  approximate: 'Your phone gave only an approximate location, so pin the catch on the chart.',
  not_in_photo: 'This photo has no place, so pin the catch on the chart.',
};

/** What the photo or the phone could supply in place of what the form holds. */
const offersFor = ({ values, change }, findPhone) => {
  const { caught_at: time, position } = values.photo_facts ?? {};
  return [
    time &&
      values.time_source !== 'photo' && {
        icon: 'image-outline',
        label: 'Use the photo’s time',
        onPress: () => change(timed(time, 'photo')),
      },
    position &&
      values.place_source !== 'photo' && {
        icon: 'image-outline',
        label: 'Use the photo’s place',
        onPress: () => change(placed(position, 'photo')),
      },
    !['locating', 'gps', 'denied'].includes(values.place_source) && {
      icon: 'locate-outline',
      label: 'Use my location',
      onPress: findPhone,
    },
  ].filter(Boolean);
};

/** When and where a fish was caught. */
const MomentCard = ({ form, findPhone }) => {
  const { values, problems, change } = form;
  const { lat, lon, place_source: placeSource } = values;
  const region = useSelector(selectRegion);
  const atlas = useSpotsAtHand();
  const [isPinning, setIsPinning] = useState(false);
  const position = useMemo(() => positionOf({ lat, lon }), [lat, lon]);
  const nameOf = (pin) => atlas.spotAt(pin)?.name ?? formatPosition(pin);
  const offers = offersFor(form, findPhone);

  return (
    <Card>
      <FormPart field="caught_at">
        <MomentField
          label="Time"
          time={values.caught_at}
          today={useSelector(selectToday)}
          detail={SOURCES[values.time_source]}
          error={problems.caught_at}
          onChange={(time) => change(timed(time, 'angler'))}
        />
      </FormPart>
      <FormPart field="lat">
        <SelectField
          label="Place"
          icon="location-outline"
          value={position ? nameOf(position) : 'No pin yet'}
          detail={SOURCES[placeSource]}
          error={problems.lat}
          onPress={() => setIsPinning(true)}
        />
        {placeSource in PIN_REQUESTS && <Notice text={PIN_REQUESTS[placeSource]} />}
        {position && !isNearRegion(position, region) && (
          <Notice
            kind="warning"
            lead={`More than 20 miles outside ${REGIONS[region].name}.`}
            text="Check the pin. You can still save it."
          />
        )}
      </FormPart>
      {offers.length > 0 && (
        <ChipRow>
          {offers.map((offer) => (
            <Chip key={offer.label} {...offer} />
          ))}
        </ChipRow>
      )}
      {isPinning && (
        <PinPicker
          startingPosition={position}
          region={region}
          nameOf={nameOf}
          onPick={(pin) => change(placed(pin, 'angler'))}
          onClose={() => setIsPinning(false)}
        />
      )}
    </Card>
  );
};

export default MomentCard;
