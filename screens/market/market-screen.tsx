export function MarketScreen(): null {
  return null;
}
