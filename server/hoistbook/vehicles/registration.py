import unicodedata

MINUS_SIGN = "\N{MINUS SIGN}"
# Dashes, spaces and invisible characters such as the zero-width space.
SEPARATOR_CATEGORIES = {"Pd", "Zs", "Zl", "Zp", "Cc", "Cf"}


def normalise_registration(text: str) -> str:
    """Apply NFKC and uppercase, and strip every kind of space and dash."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", text).upper()
        if character != MINUS_SIGN
        and unicodedata.category(character) not in SEPARATOR_CATEGORIES
    )
