export const openReportQueue = async phone => {
  await phone.openTab('Profile');
  await phone.tapButton('Editor console');
  await phone.tapButton(/^Reports/);
};
