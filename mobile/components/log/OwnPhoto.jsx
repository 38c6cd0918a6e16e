import { Image } from 'expo-image';

/** An Image that leaves no copy in the disk cache, where it would outlive a deleted catch. */
const OwnPhoto = (props) => <Image cachePolicy="memory" {...props} />;

export default OwnPhoto;
