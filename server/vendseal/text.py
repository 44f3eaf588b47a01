import unicodedata

# Letters with a stroke have no Unicode decomposition.
STROKED_LETTERS = str.maketrans("łøđħı", "lodhi")


def fold_text(text: str) -> str:
    """Return the search form of `text`: no case, no accents and single spaces."""
    folded = text.lower()
    if not folded.isascii():
        decomposed = unicodedata.normalize("NFKD", text).casefold().translate(STROKED_LETTERS)
        folded = "".join(letter for letter in decomposed if not unicodedata.combining(letter))
    return " ".join(folded.split())
