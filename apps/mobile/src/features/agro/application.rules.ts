import {
  type AgroReport,
  type Plot,
  QUANTITY_UNITS,
  type QuantityUnit,
} from './agro-report.schema';

export interface Quantity {
  amount: number;
  unit: QuantityUnit;
}

/** One product on one plot. */
export interface PlotApplication {
  plot: Plot;
  dosePerHa: Quantity;
  quantity: Quantity;
}

export interface ProductApplication {
  name: string;
  authorizationNumber: string;
  plots: PlotApplication[];
  totals: Quantity[];
}

export type Treatment = Pick<
  AgroReport,
  'product' | 'productAuthorizationNumber' | 'plots' | 'additionalProducts' | 'sprayVolumeLHa'
>;

export interface ApplicationSummary {
  areaHa: number;
  products: ProductApplication[];
  /** At most one quantity for each unit: litres and kilograms are never added together. */
  totals: Quantity[];
  sprayMixture: Quantity | null;
}

const SIGNIFICANT_DIGIT_COUNT = 12;

/** Removes binary floating-point error, so that 0.1 × 3 is 0.3. */
function roundAmount(amount: number): number {
  return Number(amount.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

function sumAmounts(amounts: readonly number[]): number {
  return roundAmount(amounts.reduce((total, amount) => total + amount, 0));
}

function sumByUnit(quantities: readonly Quantity[]): Quantity[] {
  return QUANTITY_UNITS.flatMap((unit) => {
    const amounts = quantities
      .filter((quantity) => quantity.unit === unit)
      .map(({ amount }) => amount);
    return amounts.length > 0 ? [{ amount: sumAmounts(amounts), unit }] : [];
  });
}

function calculateQuantity(areaHa: number, dosePerHa: Quantity): Quantity {
  return { amount: roundAmount(areaHa * dosePerHa.amount), unit: dosePerHa.unit };
}

export function getPlotDose(plot: Plot): Quantity {
  return 'doseLHa' in plot
    ? { amount: plot.doseLHa, unit: 'L' }
    : { amount: plot.doseKgHa, unit: 'kg' };
}

/** Returns the unit in which the report's first product is dosed. */
export function getProductUnit({ plots }: Pick<AgroReport, 'plots'>): QuantityUnit {
  return plots.some((plot) => 'doseKgHa' in plot) ? 'kg' : 'L';
}

export function createPlot(fields: Pick<Plot, 'name' | 'ha' | 'reference'>, dose: Quantity): Plot {
  return dose.unit === 'L'
    ? { ...fields, doseLHa: dose.amount }
    : { ...fields, doseKgHa: dose.amount };
}

export function summarizeApplication(treatment: Treatment): ApplicationSummary {
  function summarizeProduct(
    name: string,
    authorizationNumber: string,
    getDose: (plot: Plot) => Quantity,
  ): ProductApplication {
    const plots = treatment.plots.map((plot) => {
      const dosePerHa = getDose(plot);
      return { plot, dosePerHa, quantity: calculateQuantity(plot.ha, dosePerHa) };
    });
    const totals = sumByUnit(plots.map(({ quantity }) => quantity));
    return { name, authorizationNumber, plots, totals };
  }

  const { product, productAuthorizationNumber, additionalProducts, sprayVolumeLHa } = treatment;
  const areaHa = sumAmounts(treatment.plots.map((plot) => plot.ha));
  const products = [
    summarizeProduct(product, productAuthorizationNumber, getPlotDose),
    ...additionalProducts.map(({ name, authorizationNumber, dosePerHa, unit }) =>
      summarizeProduct(name, authorizationNumber, () => ({ amount: dosePerHa, unit })),
    ),
  ];
  return {
    areaHa,
    products,
    totals: sumByUnit(products.flatMap(({ totals }) => totals)),
    sprayMixture:
      sprayVolumeLHa === null
        ? null
        : calculateQuantity(areaHa, { amount: sprayVolumeLHa, unit: 'L' }),
  };
}
