import { useMemo, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import {
  createImportFailure,
  parseImportSource,
  type ImportContent,
} from '../services/import/parseImportSource';
import { readImportFile } from '../services/import/readImportFile';

export interface ImportSource {
  input: string;
  /** From the picked file or else the input. Null while there is neither. */
  content: ImportContent | null;
  changeInput: (input: string) => void;
  pickFile: () => void;
}

export function useImportSource(): ImportSource {
  const { filePicker } = useServices();
  const [input, setInput] = useState('');
  const [fileContent, setFileContent] = useState<ImportContent | null>(null);
  const inputContent = useMemo(() => (input.trim() ? parseImportSource(input) : null), [input]);

  async function loadFile(): Promise<void> {
    try {
      const file = await filePicker.pickFile();
      if (file) setFileContent(parseImportSource(await readImportFile(file)));
    } catch (error) {
      setFileContent(createImportFailure(error));
    }
  }

  return {
    input,
    content: fileContent ?? inputContent,
    changeInput(nextInput) {
      setInput(nextInput);
      setFileContent(null);
    },
    pickFile: () => void loadFile(),
  };
}
