"""The one error shape of the API, and the HTTP status of each error code."""

from enum import StrEnum, auto
from http import HTTPStatus

from hoistbook.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    UNAUTHENTICATED = auto()
    ACCOUNT_DELETED = auto()
    INVALID_IDENTITY_TOKEN = auto()
    FORBIDDEN = auto()
    NOT_A_MEMBER = auto()
    PRO_PLAN_REQUIRED = auto()
    JOB_LIMIT_REACHED = auto()
    MEMBER_READ_ONLY = auto()
    INVALID_PURCHASE = auto()
    PURCHASE_INACTIVE = auto()
    PURCHASE_IN_USE = auto()
    NOT_FOUND = auto()
    ALREADY_EXISTS = auto()
    ALREADY_A_MEMBER = auto()
    ALREADY_INVITED = auto()
    EMAIL_IN_USE = auto()
    INVALID_INVITE_CODE = auto()
    INVITE_EXPIRED = auto()
    INVITE_NOT_PENDING = auto()
    LAST_ADMIN = auto()
    MEMBER_LIMIT_REACHED = auto()
    SHOP_NAME_MISMATCH = auto()
    RECORD_DELETED = auto()
    CATALOGUE_KEY_FORBIDDEN = auto()
    CATALOGUE_KEY_INVALID = auto()
    CATALOGUE_NOT_CONNECTED = auto()
    CATALOGUE_RESPONSE_INVALID = auto()
    CATALOGUE_UNAVAILABLE = auto()
    CATALOGUE_URL_FORBIDDEN = auto()
    CURRENCY_LOCKED = auto()
    INVOICE_NUMBER_TOO_LOW = auto()
    INVOICE_NUMBER_USED = auto()
    INVOICE_SUPERSEDED = auto()
    JOB_CHANGED = auto()
    JOB_INVOICED = auto()
    PARTS_UNPRICED = auto()
    TIMER_RUNNING = auto()
    SYNC_RESET_REQUIRED = auto()
    PAYLOAD_TOO_LARGE = auto()
    IMAGE_FILE_TOO_LARGE = auto()
    IMAGE_RESOLUTION_TOO_HIGH = auto()
    INVALID_IMAGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.ACCOUNT_DELETED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_IDENTITY_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_A_MEMBER: HTTPStatus.FORBIDDEN,
    ErrorCode.PRO_PLAN_REQUIRED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.JOB_LIMIT_REACHED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.MEMBER_READ_ONLY: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.INVALID_PURCHASE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PURCHASE_INACTIVE: HTTPStatus.CONFLICT,
    ErrorCode.PURCHASE_IN_USE: HTTPStatus.CONFLICT,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.ALREADY_EXISTS: HTTPStatus.CONFLICT,
    ErrorCode.ALREADY_A_MEMBER: HTTPStatus.CONFLICT,
    ErrorCode.ALREADY_INVITED: HTTPStatus.CONFLICT,
    ErrorCode.EMAIL_IN_USE: HTTPStatus.CONFLICT,
    ErrorCode.INVALID_INVITE_CODE: HTTPStatus.NOT_FOUND,
    ErrorCode.INVITE_EXPIRED: HTTPStatus.GONE,
    ErrorCode.INVITE_NOT_PENDING: HTTPStatus.CONFLICT,
    ErrorCode.LAST_ADMIN: HTTPStatus.CONFLICT,
    ErrorCode.MEMBER_LIMIT_REACHED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.SHOP_NAME_MISMATCH: HTTPStatus.CONFLICT,
    ErrorCode.RECORD_DELETED: HTTPStatus.CONFLICT,
    ErrorCode.CATALOGUE_KEY_FORBIDDEN: HTTPStatus.FAILED_DEPENDENCY,
    ErrorCode.CATALOGUE_KEY_INVALID: HTTPStatus.FAILED_DEPENDENCY,
    ErrorCode.CATALOGUE_NOT_CONNECTED: HTTPStatus.CONFLICT,
    ErrorCode.CATALOGUE_RESPONSE_INVALID: HTTPStatus.FAILED_DEPENDENCY,
    ErrorCode.CATALOGUE_UNAVAILABLE: HTTPStatus.FAILED_DEPENDENCY,
    ErrorCode.CATALOGUE_URL_FORBIDDEN: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.CURRENCY_LOCKED: HTTPStatus.CONFLICT,
    ErrorCode.INVOICE_NUMBER_TOO_LOW: HTTPStatus.CONFLICT,
    ErrorCode.INVOICE_NUMBER_USED: HTTPStatus.CONFLICT,
    ErrorCode.INVOICE_SUPERSEDED: HTTPStatus.CONFLICT,
    ErrorCode.JOB_CHANGED: HTTPStatus.CONFLICT,
    ErrorCode.JOB_INVOICED: HTTPStatus.CONFLICT,
    ErrorCode.PARTS_UNPRICED: HTTPStatus.CONFLICT,
    ErrorCode.TIMER_RUNNING: HTTPStatus.CONFLICT,
    ErrorCode.SYNC_RESET_REQUIRED: HTTPStatus.GONE,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.IMAGE_FILE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.IMAGE_RESOLUTION_TOO_HIGH: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INVALID_IMAGE: HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ErrorBody(ApiModel):
    """Clients branch on `code`; `message` is for developers and is never shown."""

    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message)
