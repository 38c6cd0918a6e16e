import { StyleSheet } from 'react-native';
import { SPACE } from '../../config/theme.js';
import Card from '../ui/Card.jsx';
import Page from '../ui/Page.jsx';
import Type from '../ui/Type.jsx';
import ShoreBanner from './ShoreBanner.jsx';

/**
 * The frame of every sign-in screen: a banner, then its children as one form.
 *
 * @param {object} props - `title` and `onBack` go to the Page
 * @param {string} props.heading
 * @param {string} props.text
 * @param {React.ReactNode} [props.below] - other ways to go, under the form
 */
const FormPage = ({ heading, text, below, children, ...page }) => (
  <Page
    {...page}
    lead={
      <ShoreBanner>
        <Type variant="heading" tone="onBlue">
          {heading}
        </Type>
        <Type tone="onBlue">{text}</Type>
      </ShoreBanner>
    }
  >
    <Card role="form" style={styles.form}>
      {children}
    </Card>
    {below}
  </Page>
);

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
});

export default FormPage;
