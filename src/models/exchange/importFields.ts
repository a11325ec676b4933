import type { z } from 'zod';
import { commands } from '../changes/catalogue';
import type { ImportKind, ImportValues } from './calls';

export type FieldName = keyof ImportValues;

export interface ImportField {
  name: FieldName;
  holds: 'text' | 'code' | 'day' | 'money' | 'quantity' | 'lifecycle';
  /** The command's own rule for the value. */
  rule: z.ZodType | null;
  /** Column names that mean this field, best first, in lower case with no spaces or accents. */
  headers: string[];
}

const field = (
  name: FieldName,
  holds: ImportField['holds'],
  rule: ImportField['rule'],
  headers: string,
): ImportField => ({ name, holds, rule, headers: headers.split(/\s+/) });

const asset = commands['asset.create'].input.shape;
const item = commands['stock.create'].input.shape;
export const placeNameRule = commands['department.create'].input.shape.name;

const OTHER_CODES = `identifiercode identifier itemnumber itemno itemcode itemid
  barcode barcodenumber code number reference ref id codigo`;
const OTHER_NAMES = `itemname title itemdescription description designation item
  nome nombre nom bezeichnung descricao descripcion`;

/** Good enough to name a new asset, but no reason to rename one. */
export const MODEL_HEADERS = ['modelname', 'model'];

export const importFields: Record<ImportKind, ImportField[]> = {
  assets: [
    field(
      'tag',
      'code',
      asset.tag,
      `tag assettag tagnumber tagno tagid assetnumber assetnum assetno assetcode assetid
      equipmenttag equipmentnumber equipmentno equipmentcode equipmentid inventorynumber
      controlnumber unitnumber inventarnummer patrimonio ${OTHER_CODES}`,
    ),
    field(
      'name',
      'text',
      asset.name,
      `name assetname equipmentname machinename assetdescription equipmentdescription
      asset equipment machine ${OTHER_NAMES} ${MODEL_HEADERS.join(' ')}`,
    ),
    field(
      'category',
      'text',
      asset.category,
      `category assetcategory categoryname assettype equipmenttype itemtype type assetclass
      class group categoria categorie kategorie tipo`,
    ),
    field(
      'department',
      'text',
      placeNameRule,
      `department departmentname dept deptname division costcenter costcentre ward
      departamento departement abteilung setor`,
    ),
    field(
      'location',
      'text',
      null,
      `location locationname assetlocation currentlocation defaultlocation room area place
      building site sitename local localizacao ubicacion emplacement standort`,
    ),
    field(
      'manufacturer',
      'text',
      asset.manufacturer,
      `manufacturer manufacturername make maker brand mfr mfg oem fabricante fabricant hersteller`,
    ),
    field(
      'serial',
      'code',
      asset.serial,
      `serial serialnumber serialno serialnum sn vin numerodeserie seriennummer`,
    ),
    field(
      'installDate',
      'day',
      asset.installDate,
      `installdate installationdate dateinstalled installedon installed inservicedate
      commissioningdate commissioned purchasedate datepurchased acquisitiondate`,
    ),
    field(
      'downtimeCostPerHour',
      'money',
      asset.downtimeCostPerHour,
      `downtimecostperhour hourlydowntimecost downtimecosthour downtimecosth downtimecosthr
      downtimecost downtimerate costperhour hourlycost`,
    ),
    field('lifecycle', 'lifecycle', null, `lifecycle status assetstatus`),
    field(
      'stickerCode',
      'code',
      commands['asset.sticker'].input.shape.code,
      `stickercode sticker existingsticker`,
    ),
  ],
  stock: [
    field(
      'sku',
      'code',
      item.sku,
      `sku skucode partnumber partnum partno partcode stockcode stocknumber productcode
      materialnumber artikelnummer ${OTHER_CODES} partid upc`,
    ),
    field(
      'name',
      'text',
      item.name,
      `name partname productname materialname partdescription ${OTHER_NAMES} part product material`,
    ),
    field(
      'unit',
      'text',
      item.unit,
      `unit unitofmeasure unitofmeasurement uom unitname units unidade unidad unite einheit`,
    ),
    field(
      'onHand',
      'quantity',
      item.onHand,
      `onhand quantityonhand qtyonhand onhandquantity onhandqty stockonhand quantity qty
      availablecount availablequantity availableqty quantityavailable qtyavailable available
      quantityinstock instock currentstock stocklevel stock balance count quantidade cantidad
      quantite menge bestand`,
    ),
    field(
      'minLevel',
      'quantity',
      item.minLevel,
      `minlevel minimumlevel minimumquantity minquantity minimumqty minqty mincount minimumcount
      minimumstock minstock minamt minimum min reorderpoint reorderlevel safetystock minimo
      estoqueminimo mindestbestand`,
    ),
    field(
      'unitCost',
      'money',
      item.unitCost,
      `unitcost costperunit costeach averagecost avgcost cost purchasecost itemcost unitprice
      purchaseprice price custo costo preco precio prix preis`,
    ),
    field(
      'shelf',
      'text',
      item.shelf,
      `shelf bin binlocation binnumber storagelocation rack location locationname`,
    ),
  ],
};

/** The field that tells one record from another. */
export const keyFields = { assets: 'tag', stock: 'sku' } as const;
