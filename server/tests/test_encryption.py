import pytest
from pydantic import SecretStr

from hoistbook.encryption import DecryptionError, decrypt_secret, encrypt_secret

KEY = SecretStr("a" * 32)


def test_secret_round_trips():
    assert decrypt_secret(encrypt_secret("clé", KEY), KEY) == "clé"


def test_other_key_cannot_decrypt():
    ciphertext = encrypt_secret("token", KEY)

    with pytest.raises(DecryptionError):
        decrypt_secret(ciphertext, SecretStr("b" * 32))
