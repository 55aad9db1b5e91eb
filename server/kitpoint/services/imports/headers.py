"""The headers that each column accepts, compared without case, accents, spaces or punctuation.

The first header of a language is the template's. Where a file has several headers of one column,
the one that comes earliest in its language's list is read, so vague headers come last.
"""

from kitpoint.services.imports.columns import HeaderNames

BADGE_NUMBER = HeaderNames(
    "Badge number, Badge no, Badge, Badge ID, Employee number, Employee no, Employee ID,"
    " Staff number, Staff ID, Personnel number",
    "Número de credencial, Nº de credencial, Credencial, Número de gafete, Gafete,"
    " Número de empleado, Nº de empleado, Legajo",
    "Número do crachá, Nº do crachá, Nº crachá, Crachá, Matrícula, Registro, Chapa",
)
EMPLOYEE_NAME = HeaderNames(
    "Full name, Name, Employee name, Employee, First name, Given name",
    "Nombre completo, Nombre y apellidos, Nombre, Nombre del empleado, Empleado, Nombres",
    "Nome completo, Nome, Nome do funcionário, Funcionário, Colaborador",
)
LAST_NAME = HeaderNames("Last name, Surname, Family name", "Apellidos, Apellido", "Sobrenome")
DEPARTMENT = HeaderNames(
    "Department, Dept, Team", "Departamento, Depto, Área, Sector", "Departamento, Setor, Equipe"
)
ACTIVE = HeaderNames("Active", "Activo", "Ativo")

SKU = HeaderNames(
    "SKU, Item code, Product code, Part number, Code",
    "SKU, Código de artículo, Referencia, Código",
    "SKU, Código do item, Referência, Código",
)
ITEM_NAME = HeaderNames(
    "Name, Item name, Item, Product, Description",
    "Nombre, Artículo, Producto, Descripción",
    "Nome, Produto, Descrição",
)
SIZES = HeaderNames("Sizes, Size", "Tallas, Talla", "Tamanhos, Tamanho")
LIFESPAN_DAYS = HeaderNames(
    "Lifespan days, Lifespan in days, Lifespan",
    "Días de vida útil, Vida útil días, Vida útil en días, Vida útil",
    "Dias de vida útil, Vida útil em dias, Vida útil",
)
REQUIRES_RETURN = HeaderNames(
    "Requires return, Return required, Returnable, Must be returned",
    "Requiere devolución, Devolución, Retornable",
    "Exige devolução, Requer devolução, Devolução, Retornável",
)
CATEGORY = HeaderNames("Category", "Categoría", "Categoria")
CERTIFICATE_NUMBER = HeaderNames(
    "Certificate number, Certificate no, Certificate",
    "Número de certificado, Certificado",
    "Número do certificado, Número do CA, CA",
)
CERTIFICATE_EXPIRY = HeaderNames(
    "Certificate expiry, Certificate expires, Certificate expiry date",
    "Vencimiento del certificado, Caducidad del certificado",
    "Validade do certificado, Validade do CA",
)

POINT = HeaderNames(
    "Point code, Point, Collection point, Location",
    "Código del punto, Punto, Punto de entrega",
    "Código do ponto, Ponto, Ponto de entrega, Ponto de coleta",
)
SIZE = HeaderNames("Size", "Talla", "Tamanho")
QUANTITY = HeaderNames(
    "Quantity, Qty, Count, In stock, Stock",
    "Cantidad, Existencias",
    "Quantidade, Qtd, Qtde, Estoque",
)
