export { AircraftThumbnail } from './aircraft-thumbnail';
export { AirlinePicker } from './airline-picker';
export { AirportPicker, AirportSheet, AirportsPicker } from './airport-picker';
export { AircraftFields, AirportField } from './fields';
export { aircraftLine, airlineName, typeName } from './names';
export { RegistrationField } from './registration-field';
export { TypePicker } from './type-picker';
