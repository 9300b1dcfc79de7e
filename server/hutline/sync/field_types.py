"""Field types whose bounds keep every valid value storable in its column."""

from typing import Annotated

from pydantic import Field

from hutline.schemas import WithoutNul

MAX_INT32 = 2**31 - 1

Int32 = Annotated[int, Field(ge=-MAX_INT32, le=MAX_INT32)]
NonNegativeInt32 = Annotated[int, Field(ge=0, le=MAX_INT32)]
DistanceKm = Annotated[float, Field(ge=0, le=100_000)]
Name = Annotated[str, Field(min_length=1, max_length=120), WithoutNul]
ShortText = Annotated[str, Field(max_length=120), WithoutNul]
