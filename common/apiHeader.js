/** Set on every API response. A captive portal or a gateway error page lacks it. */
export const API_HEADER = 'wrenway-api';
