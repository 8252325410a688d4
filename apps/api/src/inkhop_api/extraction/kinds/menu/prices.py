"""The prices in one line of a menu."""

import re
from dataclasses import dataclass
from decimal import Decimal
from statistics import fmean, median

from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.money import CURRENCY_MARK_PATTERN, find_amounts
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

MAX_PRICES_PER_LINE = 6
MIN_BARE_PRICE_SHARE = 0.2
MAX_PRICE_RATIO = 12

# "S4" for "$4", and "CI2" for "€12".
MISREAD_PRICE_PATTERN = re.compile(r"(?<= )[SC](?=[IO]?[0-9]|IO)[0-9IO]{1,2}(?:\.[0-9]{1,2})?$")
MISREAD_CHARACTERS = str.maketrans("SCIO", "$$10")
# Supplements, remarks in parentheses, and lists of allergen numbers.
NON_PRICE_PATTERN = re.compile(
    r"\+ ?\W?[0-9.,]+|\((?![^()\w]?[0-9]+[.,][0-9]{2}\W?\)|[$£€¥])[^()]*\)"
    r"|\b[0-9]{1,2}(?:, ?[0-9]{1,2}\b){2,}"
)
# The slash of "4.50/6.50", which unlike that of "1/2" separates two prices.
SIZE_SLASH_PATTERN = re.compile(r"(?<=[0-9])(?<!\b[13])/(?=[0-9])")
# The number in "Club Sandwich 13 turkey, bacon", but not a count as in "Breakfast 2 eggs, toast".
INLINE_PRICE_PATTERN = re.compile(r"(?:[A-Z&]\S* ){1,5}(?:[5-9]|[1-9][0-9])(?= [a-z][a-z ]*,)")
CENTS_PATTERN = re.compile(r"[.,] ?(?:[0-9]{2}|-)")
THOUSANDS_SUFFIX_PATTERN = re.compile(r" ?(?:[kK]|rb)\b")
TEXT_PATTERN = re.compile(r"[^\W\d_]{2}|[一-힣]")


@dataclass(frozen=True, eq=False)
class MenuPrice:
    value: Decimal
    line: Line
    start: int
    end: int
    # A number without a currency mark or cents may also be a quantity or a footnote.
    is_bare: bool
    is_misread: bool


def has_text(text: str, vocabulary: Vocabulary) -> bool:
    """Return whether `text` holds more than numbers, currency marks and portion sizes."""
    unmarked_text = fold_text(CURRENCY_MARK_PATTERN.sub("", text))
    return bool(TEXT_PATTERN.search(vocabulary.get_pattern("menu.portions").sub("", unmarked_text)))


def find_prices(line: Line, currency: str | None, vocabulary: Vocabulary) -> list[MenuPrice]:
    """Return the amounts that are formatted as money, or else the numbers that end `line`."""
    text = MISREAD_PRICE_PATTERN.sub(
        lambda match: match[0].translate(MISREAD_CHARACTERS), line.text
    )
    is_misread = text != line.text
    text = NON_PRICE_PATTERN.sub(
        lambda match: " " * len(match[0]), SIZE_SLASH_PATTERN.sub("|", text)
    )
    inline_price = INLINE_PRICE_PATTERN.match(text)
    prices = []
    for amount in find_amounts(text, currency)[-MAX_PRICES_PER_LINE:]:
        suffix = THOUSANDS_SUFFIX_PATTERN.match(text, amount.end)
        has_cents = CENTS_PATTERN.search(text, amount.start, amount.end)
        is_bare = not (amount.currency_mark or amount.has_digit_groups or has_cents or suffix)
        follows_name = inline_price and inline_price.end() == amount.end
        if amount.value and (
            follows_name or not (is_bare and has_text(text[amount.end :], vocabulary))
        ):
            value = amount.value * 1000 if suffix else amount.value
            prices.append(MenuPrice(value, line, amount.start, amount.end, is_bare, is_misread))
    formatted_prices = [price for price in prices if not price.is_bare]
    # In "6 / 22 €", the mark belongs to both sizes.
    has_sizes = bool(prices) and text[prices[0].end :].lstrip().startswith(("/", "|"))
    return prices if has_sizes or not formatted_prices else formatted_prices


def select_plausible_prices(prices: list[MenuPrice]) -> set[MenuPrice]:
    """Return the prices of a typical size. A rare bare number also needs a line of its own."""
    if not prices:
        return set()
    typical_value = median(price.value for price in prices)
    are_bare_prices_common = fmean(price.is_bare for price in prices) > MIN_BARE_PRICE_SHARE

    def is_plausible(price: MenuPrice) -> bool:
        ratio = max(price.value / typical_value, typical_value / price.value)
        if price.is_bare:
            return ratio <= MAX_PRICE_RATIO and (are_bare_prices_common or not price.start)
        return ratio <= MAX_PRICE_RATIO**2

    return set(filter(is_plausible, prices))
