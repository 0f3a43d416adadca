export const setupProblem = {
  backsightOnStation: 'The backsight is on top of the station. Choose a point farther away.',
  circular:
    'This setup rests on a point that was measured from it. Choose another point, or restore the earlier version of that one.',
  missingPoint:
    'Point {{name}} is deleted or has no coordinates. Restore it, or choose another point in the setup.',
  missingSetup: 'A station setup is deleted or has not reached this device yet.',
  noBacksight: 'Measure a backsight to orient the instrument.',
  noFit: 'These sights do not fit one station. Check that each went to the point that it names.',
  offGrid: 'The station is outside the job’s coordinate system. Check its coordinates.',
  tooFewSights: 'Measure two known points with distances, or three with angles only.',
  weakGeometry:
    'These points cannot fix the station well. Add a point in another direction, ideally 30° to 150° from the others.',
};
