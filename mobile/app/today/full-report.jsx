import { tideTable } from '@grassline/chart/stations.js';
import { REGIONS } from '@grassline/rules/regions';
import { monthOf } from '@grassline/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import SkyCard from '../../components/sky/SkyCard.jsx';
import TideCard from '../../components/tides/TideCard.jsx';
import LureCard from '../../components/today/LureCard.jsx';
import SpeciesCard from '../../components/today/SpeciesCard.jsx';
import WeatherCard from '../../components/today/WeatherCard.jsx';
import { selectNowMs } from '../../store/lifecycle.js';
import { spanOf } from '../../wording/timeWords.js';
import BestSpots from './best-spots.jsx';

/**
 * Pro's part of the morning report. Without a report, the tide, sun and moon still read.
 *
 * @param {object} props
 * @param {import('@grassline/rules/report').Report | null} props.report - with its Pro fields
 * @param {object | null} props.forecast
 * @param {object | null} props.atlas
 */
const FullReport = ({ region, date, report, forecast, atlas }) => {
  const navigation = useNavigation();
  const nowMs = useSelector(selectNowMs);
  const station = tideTable.station(report?.tide.station_id ?? REGIONS[region].mainStationId);
  return (
    <>
      <TideCard
        station={station}
        date={date}
        story={report?.tide_story}
        nowMs={nowMs}
        window={report && spanOf(report.window)}
        onOpenStation={() => navigation.navigate('TideStation', { stationId: station.id })}
      />
      {forecast && atlas && (
        <BestSpots atlas={atlas} forecast={forecast} remainingWindow={report?.remaining_window} />
      )}
      {report && (
        <WeatherCard
          story={report.weather_story}
          parts={report.weather}
          isSample={report.is_sample}
        />
      )}
      <SkyCard position={station} date={date} story={report?.sky_story} />
      {report && (
        <>
          <SpeciesCard codes={report.species} month={monthOf(date)} story={report.species_story} />
          <LureCard lureAdvice={report.lure_advice} />
        </>
      )}
    </>
  );
};

export default FullReport;
