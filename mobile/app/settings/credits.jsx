import Card from '../../components/ui/Card.jsx';
import FactCards from '../../components/ui/FactCards.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Page from '../../components/ui/Page.jsx';
import WebLink from '../../components/ui/WebLink.jsx';

const CREDITS = {
  'The chart': [
    {
      icon: 'map-outline',
      title: 'Coastline',
      detail:
        '© OpenStreetMap contributors, ODbL 1.0. Estero Bay and the Peace River: GMT’s Digital Chart of the World, LGPL 3 or later.',
    },
    {
      icon: 'text-outline',
      title: 'Place names',
      detail: 'US Geological Survey, Geographic Names Information System.',
    },
    {
      icon: 'layers-outline',
      title: 'Depths',
      detail: 'NOAA National Centers for Environmental Information.',
    },
  ],
  Habitat: [
    {
      icon: 'leaf-outline',
      title: 'Seagrass, oysters and mangroves',
      detail:
        'Southwest Florida Water Management District, and the Fish and Wildlife Research Institute of the Florida Fish and Wildlife Conservation Commission (FWC-FWRI).',
    },
    {
      icon: 'planet-outline',
      title: 'Likely grass beyond the surveys',
      detail: 'Peng et al., Global 10-meter seagrass maps, doi:10.5281/zenodo.18612240, CC BY 4.0.',
    },
    { icon: 'cube-outline', title: 'Artificial reefs', detail: 'FWC Marine Fisheries.' },
  ],
  'Getting there': [
    {
      icon: 'boat-outline',
      title: 'Ramps, piers and jetties',
      detail: 'FWC-FWRI Boat Ramp Inventory, and FWC’s list of fishing piers and jetties.',
    },
    {
      icon: 'git-commit-outline',
      title: 'Bridges, beaches and closed areas',
      detail:
        'FHWA National Bridge Inventory. Their outlines, and those of jetties, were digitized by Bottom Truth (bottomtruth.com), CC BY 4.0, from NOAA, Census, FDEP, FWC and USFWS sources.',
    },
    {
      icon: 'walk-outline',
      title: 'Parks and public shore',
      detail:
        'County, city and state park records, the Florida Natural Areas Inventory, FDEP, USFWS and © OpenStreetMap contributors.',
    },
  ],
  'The forecast': [
    {
      icon: 'water-outline',
      title: 'Tides',
      detail: 'Predicted from NOAA CO-OPS harmonic constants, through the Neaps tide database.',
    },
    {
      icon: 'partly-sunny-outline',
      title: 'Wind, weather and advisories',
      detail: 'US National Weather Service, except where marked “Sample”.',
    },
    { icon: 'moon-outline', title: 'Sun and moon', detail: 'Computed with SunCalc.' },
  ],
};

const LICENSES = {
  'OpenStreetMap’s copyright and license': 'https://www.openstreetmap.org/copyright',
  'Creative Commons BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
};

const Credits = ({ navigation }) => (
  <Page title="Data credits" onBack={navigation.goBack}>
    <Notice text="Spots and scores are Grassline’s own, derived from these sources. Their publishers don’t endorse them, and none of it is for navigation." />
    <FactCards groups={CREDITS} />
    <Card title="Licenses">
      {Object.entries(LICENSES).map(([label, url]) => (
        <WebLink key={url} label={label} url={url} />
      ))}
    </Card>
  </Page>
);

export default Credits;
