from datetime import datetime
from uuid import UUID

from pydantic import Field

from kitpoint.schemas.base import LongText, Schema, UploadedFile
from kitpoint.schemas.employees import EmployeeResponse

MAX_ENROLMENT_IMAGE_COUNT = 2


class FaceMatchForm(Schema):
    image: UploadedFile


class MatchedEmployee(Schema):
    employee_id: UUID
    score: float
    name: str
    badge_no: str
    department: str
    photo: str = Field(description="The reference photo, as a JPEG data URI.")


class FaceCandidate(MatchedEmployee):
    match_token: str


class FaceMatchResponse(Schema):
    candidates: list[FaceCandidate]


class FaceEnrolmentForm(Schema):
    images: list[UploadedFile] = Field(min_length=1, max_length=MAX_ENROLMENT_IMAGE_COUNT)
    consent_signature: UploadedFile
    consent_text: LongText


class FaceEnrolmentResponse(EmployeeResponse):
    similar_employees: list[MatchedEmployee] = Field(
        description="Other employees whom the enrolled face matches."
    )


class FaceConsentResponse(Schema):
    consent_text: str
    signature: str = Field(description="The signature, as a PNG data URI.")
    signed_at: datetime
    recorded_by_name: str
