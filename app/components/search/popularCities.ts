/** The GeoNames ids of much-visited cities, which an empty search offers as first marks. */
export const POPULAR_CITY_IDS = Object.values({
  amsterdam: 2759794,
  bangkok: 1609350,
  barcelona: 3128760,
  capeTown: 3369157,
  dubai: 292223,
  istanbul: 745044,
  london: 2643743,
  mexicoCity: 3530597,
  newYork: 5128581,
  paris: 2988507,
  rioDeJaneiro: 3451190,
  rome: 3169070,
  singapore: 1880252,
  sydney: 2147714,
  tokyo: 1850147,
});
