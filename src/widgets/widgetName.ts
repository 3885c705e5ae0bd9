/** The name under which app.config.ts declares the widget on both platforms. */
export const WIDGET_NAME = 'TripWidget';
