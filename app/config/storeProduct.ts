/** The id of the non-consumable Pro product in App Store Connect and the Play Console. */
export const PRO_PRODUCT_ID = 'app.farflung.pro';
