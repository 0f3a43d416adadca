import {useWindowDimensions} from 'react-native';

/** True in landscape, where a plan and its figures stand side by side. */
export const useWideLayout = () => {
  const {width, height} = useWindowDimensions();
  return width >= 600 && width > height;
};
