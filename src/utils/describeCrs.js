import {crsById} from '../survey/crs/index.js';
import {joinParts} from './format.js';

const meridian = ({lon0}) => `${Number(Math.abs(lon0).toFixed(4))}°${lon0 < 0 ? 'W' : 'E'}`;

/** A coordinate system's name in the user's language. Null stands for site coordinates. */
export const crsLabel = (t, crsId) => {
  if (crsId == null) return t('crs.series.site');
  const crs = crsById(crsId);
  if (!crs) return crsId;
  return t(`crs.series.${crs.series}`, {
    belt: crs.belt && t(`crs.belt.${crs.belt}`),
    zone: `${crs.zone}${crs.hemisphere}`,
    meridian: crs.ellipsoid && meridian(crs),
  });
};

/** What tells a system from its neighbours, and what people search for. */
export const crsDetail = (t, crsId) => {
  const crs = crsById(crsId);
  if (!crs?.ellipsoid) return t('crs.siteDetail');
  const code = crs.epsg && `EPSG:${crs.epsg}`;
  return joinParts(crs.epsg && crs.id !== code && crs.id, code, crs.ellipsoid, meridian(crs));
};
