import { expect, test as base, type Locator, type Page } from '@playwright/test';

import type { DevSettings } from '../../dev/devSettings';
import { buildOpenMeteoResponse, type WeatherModel } from '../../dev/fakes/openMeteoResponse';

/** A Wednesday, 9:41 AM in Denver. */
export const DEFAULT_NOW = '2027-01-13T09:41:00-07:00';

interface LaunchOptions extends Partial<DevSettings> {
  now?: string;
  /** Answers the app's Open-Meteo requests. Without it, the app uses sample weather. */
  weather?: WeatherModel;
}

interface TripInput {
  name: string;
  /** The stops of each day. A day after the first starts where the one before it ends. */
  days: string[][];
  startDate?: string;
  departTime?: string;
}

/** Operates the dev entry in a browser, as a user would. */
export class AppDriver {
  readonly weatherRequests: string[] = [];
  readonly routeRequests: string[] = [];

  constructor(readonly page: Page) {
    page.on('request', (request) => {
      if (request.url().endsWith('/route') && request.method() === 'POST')
        this.routeRequests.push(request.url());
    });
  }

  async launch({ now = DEFAULT_NOW, weather, ...settings }: LaunchOptions = {}) {
    await this.page.route('https://api.open-meteo.com/**', (route) => {
      const url = route.request().url();
      this.weatherRequests.push(url);
      const { latitude, longitude, hourly, forecast_days, past_days } = Object.fromEntries(
        new URL(url).searchParams,
      );
      const parameters = {
        latitude,
        longitude,
        hourly,
        forecast_days: Number(forecast_days),
        past_days: Number(past_days),
      };
      return weather
        ? route.fulfill({ json: buildOpenMeteoResponse(parameters, weather, Date.parse(now)) })
        : route.abort();
    });
    const state = {
      weatherSource: weather ? 'live' : 'sample',
      usesStraightLineFallback: false,
      clockOffsetMs: Date.parse(now) - Date.now(),
      ...settings,
    };
    await this.page.addInitScript(
      (value) => {
        if (!localStorage.getItem('fairmile.dev')) localStorage.setItem('fairmile.dev', value);
      },
      JSON.stringify({ state, version: 0 }),
    );
    await this.page.goto('/');
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRadio(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  /** Screens lower in the stack stay in the page, hidden. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByTestId(testId: string | RegExp) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getTripCard(name: string) {
    return this.getByTestId(/-trip$/).filter({ has: this.page.getByText(name, { exact: true }) });
  }

  getLegend() {
    return this.page.getByRole('list', { name: 'Legend' });
  }

  /** Taps each button in turn. A sheet's button comes after one of the same name beneath it. */
  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.getButton(name).last().click();
  }

  async openTrip(name: string) {
    await this.getTripCard(name).click();
  }

  async openTripMenu(name: string) {
    await this.getTripCard(name).hover();
    await this.page.mouse.down();
    await this.getButton('Duplicate').waitFor();
    await this.page.mouse.up();
  }

  async pickPlace(query: string) {
    await this.page.getByRole('searchbox').fill(query);
    await this.getByTestId('search-results').getByRole('button').first().click();
  }

  async pickStop(button: string | RegExp, query: string) {
    await this.tap(button);
    await this.pickPlace(query);
  }

  async pickDateOrTime(title: string, value: string) {
    await this.tap(new RegExp(`^${title},`));
    await this.page.getByRole('dialog').getByLabel(title, { exact: true }).fill(value);
    await this.tap('Done');
  }

  /** Fills in the Trip Editor without saving. A day with no stops has no driving. */
  async enterTrip({ name, days, startDate, departTime }: TripInput) {
    await this.tap('New Trip');
    await this.page.getByLabel('Trip name').fill(name);
    await this.page.getByLabel('Number of days').fill(String(days.length));
    if (startDate) await this.pickDateOrTime('Start date', startDate);
    if (departTime) await this.pickDateOrTime('Day 1 departure', departTime);
    await this.tap(days.length === 1 ? /^Rest stops/ : /^Day 1 ·/);
    for (const [dayIndex, stops] of days.entries()) {
      if (dayIndex === 0) await this.pickStop(/^Start:/, stops[0]);
      else await this.tap('Next day');
      if (stops.length === 0)
        await this.page.getByRole('switch', { name: 'No driving this day' }).click();
      for (const stop of stops.slice(1, -1)) await this.pickStop('Add stop', stop);
      if (stops.length > 1) await this.pickStop(/^End:/, stops[stops.length - 1]);
    }
    await this.tap('Done');
  }

  /** Ends on the new trip's Trip Detail. */
  async createTrip(trip: TripInput) {
    await this.enterTrip(trip);
    await this.tap('Save');
    await this.getByTestId('trip-summary').waitFor();
  }

  async waitForForecast() {
    await this.getText(/Last updated/).waitFor({ timeout: 90_000 });
  }

  async runDevAction(name: string) {
    await this.tap('Dev menu', name);
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async loadSampleTrips() {
    await this.runDevAction('Load sample trips');
    await expect(this.getByTestId(/-trip$/)).toHaveCount(5);
    await expect(this.getText('Loading the forecast…')).toHaveCount(0);
  }

  async setFault(name: string, option: string) {
    await this.tap('Dev menu');
    await this.page
      .getByRole('radiogroup', { name: `${name} fault` })
      .getByRole('radio', { name: option })
      .click();
    await this.tap('Dismiss');
  }

  async advanceClock(...steps: string[]) {
    await this.tap('Dev menu', ...steps, 'Dismiss');
  }

  /** Presses a rest stop's handle and moves it by `distance` points, without releasing it. */
  async dragStop(name: string, distance: number) {
    const box = (await this.getButton(`Reorder ${name}`).boundingBox())!;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.waitForTimeout(500);
    await this.page.mouse.move(x, y + distance, { steps: 20 });
  }
}

/** Returns the percentages in a pie chart's spoken summary. */
export async function readPercentages(container: Locator) {
  const label = await container
    .getByRole('img', { name: /^Weather by driving time/ })
    .getAttribute('aria-label');
  return [...label!.matchAll(/(?<!under )\b(\d+)%/g)].map((match) => Number(match[1]));
}

export const test = base.extend<{ app: AppDriver }>({
  async app({ page }, provide) {
    await provide(new AppDriver(page));
    expect(await page.pageErrors()).toEqual([]);
  },
});
