import {useCallback, useState} from 'react';

/** `[{width, height} or null, onLayout]`. A view that is hidden for a while keeps its last size. */
export const useSize = () => {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({nativeEvent: {layout}}) => {
    const {width, height} = layout;
    if (!(width > 0 && height > 0)) return;
    setSize((last) => (last?.width === width && last.height === height ? last : {width, height}));
  }, []);
  return [size, handleLayout];
};
