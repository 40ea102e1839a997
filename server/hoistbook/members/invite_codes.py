import secrets

from hoistbook.auth.hashing import hash_code

# Omits 0, 1, I, L and O, which are easily misread.
ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
GROUP_LENGTH = 5


def generate_invite_code() -> str:
    """Return a code such as 7KQ2M-X9D4T, which has 49 bits of entropy."""
    code = "".join(secrets.choice(ALPHABET) for _ in range(2 * GROUP_LENGTH))
    return f"{code[:GROUP_LENGTH]}-{code[GROUP_LENGTH:]}"


def hash_invite_code(code: str) -> str:
    """Hash `code`, ignoring case, spaces and dashes."""
    return hash_code("".join(filter(str.isalnum, code.upper())))
