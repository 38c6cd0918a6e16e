import { describeFailure } from '../../services/http/client.js';
import Notice from './Notice.jsx';

/** @param {{ error: Error | null }} props */
const FailureNotice = ({ error }) => error && <Notice kind="error" text={describeFailure(error)} />;

export default FailureNotice;
