from vanloom.errors import ApiError, ErrorResponse
from vanloom.kits.schemas import KitRefusal, KitRefusalCode


class KitRefusedResponse(ErrorResponse):
    refusal: KitRefusal


class KitRefusedError(ApiError):
    status_code = 422
    code = "kit_refused"
    response_schema = KitRefusedResponse

    def __init__(self, refusal_code: KitRefusalCode, message: str) -> None:
        self.refusal = KitRefusal(code=refusal_code, message=message)
        super().__init__(message, refusal=self.refusal)
