/** Loaded as one, since the bundler puts a library that two split-off parts share into the first load. */
export { HoursChart } from '../../dashboard/HoursChart';
export { ReportChart } from '../../reports/ReportChart';
