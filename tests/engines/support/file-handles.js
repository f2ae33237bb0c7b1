// Runs ahead of the storage worker in WebKitGTK, which lacks Safari's synchronous file handles. Contents are kept
// in IndexedDB, a moment after each flush, so this shows nothing about Safari's locks or what survives a crash.
/* global FileSystemFileHandle, indexedDB */
{
  const resultOf = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result)
      request.onerror = () => reject(request.error)
    })

  function openShelf() {
    const opening = indexedDB.open('file handles')
    opening.onupgradeneeded = () => opening.result.createObjectStore('contents')
    return resultOf(opening)
  }

  const bytesOf = ({ buffer, byteOffset, byteLength }) => new Uint8Array(buffer, byteOffset, byteLength)

  class StandInHandle {
    #contents = new ArrayBuffer(0, { maxByteLength: 2 ** 24 })
    #bytes = new Uint8Array(this.#contents)
    #save

    constructor(stored, save) {
      if (stored) this.write(stored)
      this.#save = save
    }
    getSize() {
      return this.#contents.byteLength
    }
    truncate(size) {
      this.#contents.resize(size)
    }
    read(target, { at = 0 } = {}) {
      const found = this.#bytes.slice(at, at + target.byteLength)
      bytesOf(target).set(found)
      return found.length
    }
    write(source, { at = 0 } = {}) {
      this.truncate(Math.max(this.getSize(), at + source.byteLength))
      this.#bytes.set(bytesOf(source), at)
      return source.byteLength
    }
    flush() {
      this.#save(this.#bytes.slice())
    }
    close() {
      this.flush()
    }
  }

  let shelf
  FileSystemFileHandle.prototype.createSyncAccessHandle = async function () {
    const database = await (shelf ??= openShelf())
    const contents = (mode) => database.transaction('contents', mode).objectStore('contents')
    return new StandInHandle(await resultOf(contents('readonly').get(this.name)), (bytes) =>
      contents('readwrite').put(bytes, this.name).transaction.commit(),
    )
  }
}
